import { zodResolver } from "@hookform/resolvers/zod";
import { loginSchema } from "@outlend/shared/contracts/auth";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Brand } from "@/components/layout/Brand";
import { Field } from "@/components/ui/Field";
import { Form, Submit } from "@/components/ui/Form";
import { useSignIn } from "@/hooks/useSignIn";

export function SignIn(): ReactNode {
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: "", password: "" },
  });
  return (
    <main className="flex min-h-screen flex-col items-center justify-center gap-6 bg-night-surface p-4">
      <Brand />
      <div className="w-full max-w-sm rounded-card bg-surface p-7">
        <h1 className="text-2xl font-semibold">Sign in</h1>
        <p className="mb-5 mt-1 text-sm text-muted">
          For staff. A student account won't work here.
        </p>
        <Form form={form} onSubmit={signIn}>
          <Field name="email" label="Email" type="email" autoComplete="username" />
          <Field name="password" label="Password" type="password" autoComplete="current-password" />
          <Submit>Sign in</Submit>
        </Form>
      </div>
      <p className="text-sm text-night-muted">
        Forgotten your password? Whoever runs the server can reset it.
      </p>
    </main>
  );
}
