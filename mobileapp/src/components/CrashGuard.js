import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component } from "react";
import { DeviceContext } from "../context/DeviceContext";
import Button from "./ui/Button";
import MessageCard from "./ui/MessageCard";
import Page from "./ui/Page";

/** Takes the place of a screen that throws while drawing, and offers to draw it again. */
export default class CrashGuard extends Component {
  static contextType = DeviceContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.context.reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page kind={this.props.kind} title="Daykeel">
        <MessageCard
          icon={TriangleAlert}
          title="This screen ran into a problem"
          message="What you have saved is safe."
        >
          <Button label="Try again" onPress={() => this.setState({ hasCrashed: false })} />
        </MessageCard>
      </Page>
    );
  }
}
