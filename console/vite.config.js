import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const SERVER = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  logLevel: "warn",
  build: {
    outDir: "../dist/console",
    emptyOutDir: true,
    // The content security policy takes fonts from files only.
    assetsInlineLimit: 0,
    // Agents load it once and use all of it, so it is one chunk.
    chunkSizeWarningLimit: 1000,
  },
  server: { proxy: { "/api": SERVER, "/demo/cars": SERVER } },
});
