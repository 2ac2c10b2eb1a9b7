import { clockToText, textToClock } from "../../mobileapp/src/rules/time";

const STYLE = {
  colorScheme: "light dark",
  fontFamily: "Inter_500Medium",
  fontSize: 24,
  padding: 12,
};

function Wheel({ label, mode, value, onChange }) {
  function change({ target }) {
    if (target.value) onChange(mode === "date" ? target.value : textToClock(target.value));
  }

  return (
    <input
      autoFocus
      aria-label={label}
      type={mode}
      max={mode === "date" ? "9999-12-31" : undefined}
      defaultValue={mode === "date" ? value : clockToText(value)}
      onChange={change}
      style={STYLE}
    />
  );
}

export default { Wheel };
