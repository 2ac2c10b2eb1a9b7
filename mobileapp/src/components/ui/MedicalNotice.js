import Notice from "./Notice";

export const MEDICAL_NOTICE =
  "Daykeel is not a medical device and does not replace medical diagnosis or treatment.";

/** Belongs on every screen that gives advice. */
export default function MedicalNotice() {
  return <Notice>{MEDICAL_NOTICE}</Notice>;
}
