import { surveysRead } from "../../api/surveys";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import PagedList from "../../components/PagedList";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import { useList } from "../../hooks/useList";
import common from "../../strings/common";
import words from "../../strings/surveys";
import { surveyCaption } from "./surveyCaption";

export default function SurveysScreen({ navigation }) {
  const toRow = (survey) => (
    <RowGroup>
      {survey.answered ? (
        <Row icon="checkmark" tint="good" title={survey.title} caption={words.answered} />
      ) : (
        <Row
          icon="clipboard-outline"
          tint="amber"
          title={survey.title}
          caption={surveyCaption(survey)}
          onPress={() => navigation.navigate("Survey", { id: survey.id })}
        />
      )}
    </RowGroup>
  );
  const empty = (
    <EmptyState icon="clipboard-outline" title={words.emptyTitle} message={words.emptyMessage} />
  );
  return (
    <Page title={common.surveys} scrolls={false}>
      <PagedList list={useList(surveysRead)} renderItem={toRow} empty={empty} />
    </Page>
  );
}
