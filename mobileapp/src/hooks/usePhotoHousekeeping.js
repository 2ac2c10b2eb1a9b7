import { useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";
import { sweepLeftovers } from "../store/photoImport";
import usePhotoPick from "./usePhotoPick";

/** At launch, sweeps away files without a meal and takes up a pick that Android interrupted. */
export default function usePhotoHousekeeping() {
  const dispatch = useDispatch();
  const resumePick = useEffectEvent(usePhotoPick().resume);

  useEffect(() => {
    // In this order: the sweep would delete the copies that resuming makes.
    dispatch(sweepLeftovers()).then(() => resumePick());
  }, [dispatch]);
}
