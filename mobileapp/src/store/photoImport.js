import { loadImportSurroundings, readPhotos } from "../services/photoReading";
import { savePhotos } from "../services/photoSaving";
import { sweepPhotos } from "../services/photoSweep";
import { api } from "./api";
import { MEAL_WRITE_TAGS } from "./meals";

export const { useImportSurroundingsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    importSurroundings: build.query({
      query: (request) => (account) => loadImportSurroundings(account, request),
      providesTags: ["Meals", "Sleep"],
    }),
  }),
});

export const readImport = (photos, listener) => (dispatch, getState, account) =>
  readPhotos(account, photos, listener);

export const saveImport = (rows, listener) => async (dispatch, getState, account) => {
  const result = await savePhotos(account, rows, listener);
  dispatch(api.util.invalidateTags(MEAL_WRITE_TAGS));
  return result;
};

export const sweepLeftovers = () => (dispatch, getState, account) => sweepPhotos(account);
