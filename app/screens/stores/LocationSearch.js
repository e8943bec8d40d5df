import { ActivityIndicator, StyleSheet } from "react-native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import PageBody from "../../components/PageBody";
import { openSystemSettings } from "../../device/systemSettings";
import common from "../../strings/common";
import words from "../../strings/stores";
import { colors } from "../../theme";
import StoreResults from "./StoreResults";
import { usePosition } from "./usePosition";

const denied = { title: words.deniedTitle, message: words.deniedMessage };
const GUIDANCE = {
  unasked: { title: words.unaskedTitle, message: words.unaskedMessage, action: words.useLocation },
  off: { title: words.offTitle, message: words.offMessage, action: common.tryAgain },
  denied: { ...denied, action: words.useLocation },
  blocked: { ...denied, action: common.openSettings },
  notFound: { title: words.notFoundTitle, message: words.notFoundMessage, action: common.tryAgain },
};

export default function LocationSearch({ onPrefecture }) {
  const { position, problem, ask } = usePosition();
  const byPrefecture = (
    <Button look="outline" label={words.searchByPrefecture} onPress={onPrefecture} />
  );

  if (position) {
    return (
      <StoreResults
        search={position}
        empty={
          <EmptyState
            icon="location-outline"
            title={words.noneNearTitle}
            message={words.noneNearMessage}
          >
            {byPrefecture}
          </EmptyState>
        }
      />
    );
  }
  if (!problem) {
    return (
      <ActivityIndicator
        accessibilityLabel={words.locating}
        color={colors.primary}
        style={styles.wait}
      />
    );
  }
  const { title, message, action } = GUIDANCE[problem];
  return (
    <PageBody>
      <EmptyState icon="location-outline" title={title} message={message}>
        <Button label={action} onPress={problem === "blocked" ? openSystemSettings : ask} />
        {byPrefecture}
      </EmptyState>
    </PageBody>
  );
}

const styles = StyleSheet.create({ wait: { flex: 1 } });
