import type { ReactNode } from "react";
import { Navigate, Route, Routes } from "react-router";
import { Sidebar } from "./components/layout/Sidebar";
import { Loaded } from "./components/ui/Loaded";
import { useModerator } from "./hooks/useSignIn";
import { AuditLog } from "./pages/AuditLog";
import { Booking } from "./pages/Booking";
import { Campus } from "./pages/Campus";
import { Campuses } from "./pages/Campuses";
import { Concern } from "./pages/Concern";
import { Concerns } from "./pages/Concerns";
import { Disputes } from "./pages/Disputes";
import { NotFound } from "./pages/NotFound";
import { Overview } from "./pages/Overview";
import { SignIn } from "./pages/SignIn";
import { User } from "./pages/User";
import { Users } from "./pages/Users";
import { Verifications } from "./pages/Verifications";

export function App(): ReactNode {
  return (
    <Loaded query={useModerator()}>
      {(moderator) => (moderator ? <Workspace email={moderator.email} /> : <SignIn />)}
    </Loaded>
  );
}

function Workspace({ email }: { email: string }): ReactNode {
  return (
    <div className="flex min-h-screen min-w-[60rem]">
      <Sidebar email={email} />
      <main className="mx-auto min-w-0 max-w-7xl flex-1 px-6 py-6 xl:px-10">
        <Routes>
          <Route index element={<Navigate to="/overview" replace />} />
          <Route path="overview" element={<Overview />} />
          <Route path="verifications" element={<Verifications />} />
          <Route path="reports" element={<Concerns key="report" kind="report" />} />
          <Route path="reports/:id" element={<Concern kind="report" />} />
          <Route path="flags" element={<Concerns key="flag" kind="flag" />} />
          <Route path="flags/:id" element={<Concern kind="flag" />} />
          <Route path="disputes" element={<Disputes />} />
          <Route path="disputes/:id" element={<Booking />} />
          <Route path="bookings/:id" element={<Booking />} />
          <Route path="users" element={<Users />} />
          <Route path="users/:id" element={<User />} />
          <Route path="campuses" element={<Campuses />} />
          <Route path="campuses/:id" element={<Campus />} />
          <Route path="audit-log" element={<AuditLog />} />
          <Route path="*" element={<NotFound />} />
        </Routes>
      </main>
    </div>
  );
}
