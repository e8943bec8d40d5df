import { ActivityIndicator, StyleSheet } from "react-native";
import words from "../strings/common";
import { colors } from "../theme";
import { recentTime } from "../utils/japanTime";
import Banner from "./Banner";
import Button from "./Button";
import EmptyState from "./EmptyState";

/**
 * What a read needs said of it: a spinner or its failure while it has no data, and a warning over
 * data that could not be refreshed.
 */
export default function ReadStatus({ read: { data, error, fetchedAt, isFetching, refresh } }) {
  if (data) {
    const message = error && words.outOfDate(recentTime(fetchedAt));
    return <Banner tint="warning" icon="cloud-offline-outline" message={message} />;
  }
  if (!error) {
    return (
      <ActivityIndicator
        accessibilityLabel={words.loading}
        color={colors.primary}
        style={styles.wait}
      />
    );
  }
  const isOffline = error.code === "unreachable";
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={isOffline ? words.offlineTitle : words.failedTitle}
      message={error.message}
    >
      <Button label={words.tryAgain} isBusy={isFetching} onPress={refresh} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ wait: { flexGrow: 1, padding: 40 } });
