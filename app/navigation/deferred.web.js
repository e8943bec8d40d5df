import { useCallback, useEffect, useState } from "react";
import Page from "../components/Page";
import ReadStatus from "../components/ReadStatus";
import words from "../strings/common";

const UNREACHABLE = { code: "unreachable", message: words.unreachable };

/**
 * A route's `load` for one of `gestureScreens`, which the preview fetches when it is first
 * opened. Reanimated and the gesture handler would otherwise be two fifths of every cold start.
 */
export function deferred(name) {
  let Screen;

  function DeferredScreen(props) {
    const [read, setRead] = useState({});
    const refresh = useCallback(() => {
      import("./gestureScreens").then(
        (module) => {
          Screen = module[name];
          setRead({});
        },
        () => setRead({ error: UNREACHABLE }),
      );
    }, []);
    useEffect(() => (Screen ? undefined : refresh()), [refresh]);

    if (Screen) return <Screen {...props} />;
    return (
      <Page>
        <ReadStatus read={{ ...read, refresh }} />
      </Page>
    );
  }
  return () => DeferredScreen;
}
