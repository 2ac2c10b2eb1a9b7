import { Path, Rect, Svg } from "react-native-svg";
import mark from "../../../assets/mark.json";

/** Daykeel's mark: the sun rising over a boat's hull and keel. */
export default function Mark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={27} fill={mark.ground} />
      <Path d={mark.sun.path} fill={mark.sun.color} />
      <Path d={mark.hull.path} fill={mark.hull.color} />
    </Svg>
  );
}
