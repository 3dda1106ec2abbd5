import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="search-x"
        title="Nothing here"
        body="That link doesn't lead anywhere in Fixstamp."
        action={{ label: "Open Library", onPress: () => router.dismissTo("/library") }}
      />
    </Screen>
  );
}
