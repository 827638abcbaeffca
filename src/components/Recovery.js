import { Component } from "react";
import { View } from "react-native";
import { useT } from "../assets/locales";
import { themed } from "../assets/theme";
import { EmptyState } from "./States";

function FullPageState(props) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState {...props} />
    </View>
  );
}

export function Crashed({ error, onRetry }) {
  const t = useT();
  const message = t.has(`common.errors.${error?.code}`)
    ? t.error(error.code)
    : t("common.crashed.message");
  return (
    <FullPageState
      icon="warning-outline"
      tone="danger"
      title={t("common.crashed.title")}
      message={message}
      action={{ title: t("common.retry"), onPress: onRetry }}
    />
  );
}

export function OpenElsewhere() {
  const t = useT();
  return (
    <FullPageState
      icon="browsers-outline"
      title={t("common.otherTab.title")}
      message={t("common.otherTab.message")}
    />
  );
}

export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = themed((palette) => ({
  page: { flex: 1, justifyContent: "center", backgroundColor: palette.page },
}));
