import FileX from "lucide-react-native/icons/file-x";
import X from "lucide-react-native/icons/x";
import IconButton from "../../../components/ui/IconButton";
import ListRow from "../../../components/ui/ListRow";

export default function FailedRow({ row, onDrop }) {
  return (
    <ListRow
      icon={FileX}
      title={row.problem}
      detail={row.name || null}
      control={<IconButton bare icon={X} label={`Drop ${row.name}`} onPress={onDrop} />}
    />
  );
}
