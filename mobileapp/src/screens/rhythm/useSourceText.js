import { useDevice } from "../../context/DeviceContext";

/** Gives a function that says where a record came from. */
export default function useSourceText() {
  const { health } = useDevice();
  return ({ source }) => (source === "manual" ? "Entered by you" : `From ${health.name}`);
}
