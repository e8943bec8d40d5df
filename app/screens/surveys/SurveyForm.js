import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { View } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Page from "../../components/Page";
import Sheet from "../../components/Sheet";
import Txt from "../../components/Txt";
import common from "../../strings/common";
import words from "../../strings/surveys";
import Question from "./Question";
import { surveyCaption } from "./surveyCaption";

// Staff may edit a question until somebody answers it, so the draft may hold what no longer fits.
const keyOf = ({ id, type }) => `${type} ${id}`;

function answerIn(draft, question) {
  const { type, options } = question;
  const given = draft[keyOf(question)] ?? "";
  if (type === "text") return given;
  const chosen = options.filter((option) => [given].flat().includes(option));
  return type === "multiple" ? chosen : (chosen[0] ?? "");
}

const isFilled = (answer) => String(answer).trim() !== "";

export default function SurveyForm({ survey, submit }) {
  const navigation = useNavigation();
  const [draft, setDraft] = useState({});
  const [isChecked, setChecked] = useState(false);
  const [wayOut, setWayOut] = useState(null);
  const scrollRef = useRef(null);
  const tops = useRef(new Map());
  usePreventRemove(Object.values(draft).some(isFilled), ({ data }) => setWayOut(data.action));

  const { questions } = survey;
  const missing = questions.filter((one) => one.required && !isFilled(answerIn(draft, one)));

  function send() {
    setChecked(true);
    if (missing.length > 0)
      return scrollRef.current.scrollTo({ y: tops.current.get(missing[0].id) });
    submit.run(Object.fromEntries(questions.map((one) => [one.id, answerIn(draft, one)])));
  }

  const footer = (
    <>
      <Banner
        message={isChecked && missing.length > 0 ? words.someMissing : submit.error?.message}
      />
      <Button label={words.submit} isBusy={submit.isBusy} onPress={send} />
    </>
  );
  return (
    <Page title={common.surveys} footer={footer} scrollRef={scrollRef}>
      <View>
        <Txt kind="heading">{survey.title}</Txt>
        <Txt kind="caption" tone="muted">
          {surveyCaption(survey)}
        </Txt>
      </View>
      {questions.map((question) => (
        <Question
          key={question.id}
          question={question}
          answer={answerIn(draft, question)}
          error={isChecked && missing.includes(question) ? words.needsAnswer : undefined}
          onChange={(answer) => setDraft((before) => ({ ...before, [keyOf(question)]: answer }))}
          onLayout={({ nativeEvent }) => tops.current.set(question.id, nativeEvent.layout.y)}
        />
      ))}
      {wayOut ? (
        <Sheet
          icon="trash-outline"
          tint="pink"
          title={words.discardTitle}
          message={words.discardMessage}
          confirm={{
            look: "danger",
            label: words.discard,
            onPress: () => navigation.dispatch(wayOut),
          }}
          onClose={() => setWayOut(null)}
        />
      ) : null}
    </Page>
  );
}
