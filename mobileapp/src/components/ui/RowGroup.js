import { Children, Fragment } from "react";
import useStyles from "../../hooks/useStyles";
import Card from "./Card";
import Hairline from "./Hairline";

/** A card of rows with a line between each two. */
export default function RowGroup({ children }) {
  const styles = useStyles(stylesFor);
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const stylesFor = () => ({
  group: { gap: 0, paddingVertical: 0 },
});
