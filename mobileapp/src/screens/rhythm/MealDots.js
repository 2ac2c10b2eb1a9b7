import { View } from "react-native";
import useStyles from "../../hooks/useStyles";
import WakingDayRows, { alongDay } from "./WakingDayRows";

const DOT_SIZE = 9;

export default function MealDots(props) {
  const styles = useStyles(stylesFor);
  return (
    <WakingDayRows {...props}>
      {({ meals }) =>
        meals.map(({ id, minutes }) => (
          <View key={id} style={[styles.dot, { left: alongDay(minutes) }]} />
        ))
      }
    </WakingDayRows>
  );
}

const stylesFor = ({ colors, radius }) => ({
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.meals,
  },
});
