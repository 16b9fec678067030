import react from "@vitejs/plugin-react";
import tailwind from "tailwindcss";
import { defineConfig } from "vite";

const api = process.env.API_URL ?? "http://localhost:4000";

export default defineConfig({
  base: "/admin/",
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  css: { postcss: { plugins: [tailwind()] } },
  // Staff load it once and work all day, so splitting it would gain nothing.
  build: { chunkSizeWarningLimit: 800 },
  server: { proxy: { "/admin/api": api, "/campuses": api, "/photos": api } },
});
