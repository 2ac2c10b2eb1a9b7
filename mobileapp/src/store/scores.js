import { loadRhythms } from "../services/rhythms";
import { loadScores } from "../services/scores";
import { api } from "./api";

export const { useScoresQuery, useRhythmsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    scores: build.query({
      query: (now) => (account) => loadScores(account, now),
      providesTags: ["Scores"],
    }),
    rhythms: build.query({
      query: (now) => (account) => loadRhythms(account, now),
      providesTags: ["Scores"],
    }),
  }),
});
