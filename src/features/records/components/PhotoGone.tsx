import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { goBack } from "@/components/go-back";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { messageFor } from "@/lib/errors";

import { LibraryGate } from "./LibraryGate";

/** The screen for a link whose photo is not, or not yet, in the library. */
export function PhotoGone(): ReactNode {
  return (
    <Screen>
      <Header title="Photo" leading={{ icon: "chevron-left", label: "Back", onPress: goBack }} />
      <LibraryGate>
        <EmptyState
          icon="image-off"
          title="Photo not found"
          body={messageFor("photo-gone")}
          action={{ label: "Open Library", onPress: () => router.dismissTo("/library") }}
        />
      </LibraryGate>
    </Screen>
  );
}
