import Text from "../../../components/ui/Text";

export default function ImportGroup({ title, color = "quiet", count, children }) {
  if (count === 0) return null;
  return (
    <>
      <Text role="heading" variant="overline" color={color}>
        {title} · {count}
      </Text>
      {children}
    </>
  );
}
