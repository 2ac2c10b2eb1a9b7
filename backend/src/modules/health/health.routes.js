import { Router } from "express";

export function createHealthRoutes({ store }) {
  return Router().get("/health", async (request, response) => {
    await store.ping();
    response.json({ status: "ok" });
  });
}
