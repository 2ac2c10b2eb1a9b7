import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Text from "../../components/ui/Text";

const STARTERS = [
  "Why is my score low?",
  "Is sleeping in on days off bad?",
  "How late is too late for dinner?",
  "How can I get up earlier?",
];

export default function Starters({ canAsk, onAsk }) {
  return (
    <Card title="What would you like to change?">
      <Text color="soft">
        The coach is an AI that answers from your scores and from published studies. Type a question
        or start with one of these.
      </Text>
      {STARTERS.map((question) => (
        <Button
          key={question}
          label={question}
          kind="soft"
          disabled={!canAsk}
          onPress={() => onAsk(question)}
        />
      ))}
    </Card>
  );
}
