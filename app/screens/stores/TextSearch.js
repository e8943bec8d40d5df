import debounce from "lodash.debounce";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import EmptyState from "../../components/EmptyState";
import Field from "../../components/Field";
import Icon from "../../components/Icon";
import PageBody from "../../components/PageBody";
import words from "../../strings/stores";
import { space } from "../../theme";
import StoreResults from "./StoreResults";

const PAUSE_MS = 300;

export default function TextSearch({ text, onChange }) {
  const [sought, setSought] = useState(text.trim());
  const [seek] = useState(() => debounce(setSought, PAUSE_MS));
  useEffect(() => seek.cancel, [seek]);

  function change(typed) {
    onChange(typed);
    seek(typed.trim());
  }

  return (
    <>
      <View style={styles.field}>
        <Field
          label={words.textLabel}
          value={text}
          onChangeText={change}
          onSubmitEditing={seek.flush}
          maxLength={100}
          autoCapitalize="none"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          trailing={<Icon name="search-outline" />}
        />
      </View>
      {sought ? (
        <StoreResults
          search={{ q: sought }}
          empty={
            <EmptyState icon="search-outline" title={words.noneTitle} message={words.noneForText} />
          }
        />
      ) : (
        <PageBody>
          <EmptyState icon="search-outline" title={words.textTitle} message={words.textMessage} />
        </PageBody>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.gutter, paddingTop: space.tight },
});
