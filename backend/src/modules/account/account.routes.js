import { Router } from "express";

export function createAccountRoutes({ store, signedIn }) {
  return Router().delete("/account", signedIn, async (request, response) => {
    await store.remove(response.locals.accountId);
    response.status(204).end();
  });
}
