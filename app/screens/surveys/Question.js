import { StyleSheet, View } from "react-native";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Icon from "../../components/Icon";
import Touch from "../../components/Touch";
import Txt from "../../components/Txt";
import words from "../../strings/surveys";
import { colors, radii, space } from "../../theme";

const ICONS = {
  radio: ["radio-button-off", "radio-button-on"],
  checkbox: ["square-outline", "checkbox"],
};

export default function Question({ question, answer, error, onChange, onLayout }) {
  const { type, label, required } = question;
  const hint = `${required ? words.required : words.optional} · ${words.how[type]}`;
  return (
    <Card isForm onLayout={onLayout}>
      {type === "text" ? (
        <Field
          multiline
          maxLength={1000}
          label={label}
          hint={hint}
          error={error}
          value={answer}
          onChangeText={onChange}
        />
      ) : (
        <>
          <View>
            <Txt kind="strong">{label}</Txt>
            <Txt kind="note" tone={error ? "bad" : "muted"}>
              {error ?? hint}
            </Txt>
          </View>
          <Options question={question} answer={answer} onChange={onChange} />
        </>
      )}
    </Card>
  );
}

function Options({ question: { type, label, options, required }, answer, onChange }) {
  const isSingle = type === "single";
  const role = isSingle ? "radio" : "checkbox";

  function choose(option, wasChosen) {
    // A second tap takes back the answer to an optional question.
    if (isSingle) return onChange(wasChosen && !required ? "" : option);
    onChange(wasChosen ? answer.filter((other) => other !== option) : [...answer, option]);
  }

  return (
    <View role={isSingle ? "radiogroup" : "group"} aria-label={label} style={styles.options}>
      {options.map((option) => {
        const isChosen = [answer].flat().includes(option);
        return (
          <Touch
            key={option}
            role={role}
            label={option}
            aria-checked={isChosen}
            onPress={() => choose(option, isChosen)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Icon
              name={ICONS[role][Number(isChosen)]}
              color={isChosen ? colors.primary : colors.muted}
            />
            <Txt style={styles.words}>{option}</Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.tight },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    padding: space.medium,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.lilac },
  words: { flex: 1 },
});
