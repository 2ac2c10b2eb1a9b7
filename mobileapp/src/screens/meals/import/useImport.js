import { useEffect, useMemo, useReducer, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../../../context/DeviceContext";
import { useReadNow } from "../../../context/PresentContext";
import { changeRows, guessAccepted, startRows, timeSet } from "../../../rules/importRows";
import { readImport, saveImport } from "../../../store/photoImport";

const createEdits = (device, readNow, change) => ({
  setTime: (row, takenAt) => change([timeSet(row, takenAt, "user", readNow())]),
  setLabel: ({ uri }, label) => change([{ uri, label }]),
  acceptGuesses(rows) {
    const now = readNow();
    change(rows.map((row) => guessAccepted(row, now)));
  },
  confirmTimes: (rows) => change(rows.map(({ uri }) => ({ uri, doubt: null }))),
  drop(rows) {
    change(rows.map(({ uri }) => ({ uri, status: "dropped" })));
    discardCopies(device, rows);
  },
});

function discardCopies({ photos, reportError }, rows) {
  for (const { uri } of rows) photos.discardCopy(uri).catch(reportError);
}

/** The draft of one import. It reads `photos` at once, and deletes their copies when it ends. */
export default function useImport(photos) {
  const device = useDevice();
  const readNow = useReadNow();
  const dispatch = useDispatch();
  const [rows, change] = useReducer(changeRows, photos, startRows);
  const edits = useMemo(() => createEdits(device, readNow, change), [device, readNow]);
  const [countBeingSaved, setCountBeingSaved] = useState(0);
  const reading = useRef(null);
  const saving = useRef(null);

  useEffect(() => {
    reading.current = new AbortController();
    dispatch(readImport(photos, { onRow: (row) => change([row]), signal: reading.current.signal }));
    return () => {
      reading.current.abort();
      saving.current?.abort();
      discardCopies(device, photos);
    };
  }, [device, dispatch, photos]);

  function stopReading() {
    reading.current.abort();
    edits.drop(rows.filter((row) => row.status === "unread"));
  }

  /** Gives the save's result, or null if one is running already or the user has left meanwhile. */
  async function save(chosen) {
    if (saving.current) return null;
    saving.current = new AbortController();
    const { signal } = saving.current;
    setCountBeingSaved(chosen.length);
    const result = await dispatch(saveImport(chosen, { onRow: (row) => change([row]), signal }));
    saving.current = null;
    setCountBeingSaved(0);
    return signal.aborted ? null : result;
  }

  return { rows, edits, countBeingSaved, stopReading, save };
}
