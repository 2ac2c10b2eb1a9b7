import { Router } from "express";
import { readBody } from "../../middleware/readBody.js";
import { codeRequestBody, verifyBody } from "./auth.validation.js";

export function createAuthRoutes({ auth, signedIn, limitByAddress }) {
  const router = Router();
  router.post("/auth/request", limitByAddress, readBody(codeRequestBody), requestCode);
  router.post("/auth/verify", limitByAddress, readBody(verifyBody), signIn);
  router.post("/auth/sign-out", signedIn, signOut);

  async function requestCode(request, response) {
    await auth.sendCode(request.body.email);
    response.json({ message: "A sign-in code is on its way." });
  }

  async function signIn(request, response) {
    response.json(await auth.signIn(request.body.email, request.body.code));
  }

  async function signOut(request, response) {
    await auth.signOut(response.locals.token);
    response.status(204).end();
  }

  return router;
}
