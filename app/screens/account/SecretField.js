import { useState } from "react";
import { StyleSheet } from "react-native";
import Field from "../../components/Field";
import Icon from "../../components/Icon";
import Touch from "../../components/Touch";
import words from "../../strings/account";
import { colors } from "../../theme";

/** A password field with an eye that reveals it. */
export default function SecretField(props) {
  const [isShown, setShown] = useState(false);
  const eye = (
    <Touch
      label={isShown ? words.hide : words.show}
      onPress={() => setShown(!isShown)}
      style={styles.eye}
    >
      <Icon name={isShown ? "eye-off-outline" : "eye-outline"} color={colors.muted} />
    </Touch>
  );
  return (
    <Field
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={eye}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ eye: { alignItems: "center", justifyContent: "center" } });
