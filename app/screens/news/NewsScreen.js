import { newsRead } from "../../api/news";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import PagedList from "../../components/PagedList";
import RowGroup from "../../components/RowGroup";
import { useList } from "../../hooks/useList";
import common from "../../strings/common";
import words from "../../strings/news";
import NoticeRow from "./NoticeRow";

export default function NewsScreen() {
  return (
    <Page title={common.news} scrolls={false}>
      <PagedList
        list={useList(newsRead)}
        renderItem={(notice) => (
          <RowGroup>
            <NoticeRow notice={notice} />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={words.emptyTitle}
            message={words.emptyMessage}
          />
        }
      />
    </Page>
  );
}
