import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { TabHeading } from "@/components/TabHeading";
import { LibraryGate } from "@/features/records/components/LibraryGate";
import { useArchiveState } from "@/features/records/hooks/use-archive-state";
import { countPhotos } from "@/lib/text";

import { search } from "../lib/search";
import { GridSkeleton } from "./GridSkeleton";
import { PhotoGrid } from "./PhotoGrid";
import { RepairNotice } from "./RepairNotice";
import { SearchBox } from "./SearchBox";

export function LibraryScreen(): ReactNode {
  const records = useArchiveState((state) => state.records);
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const matches = useMemo(() => search(records, query), [records, query]);
  // With the last photo goes the search box, and its text would hide the next photo taken.
  if (records.length === 0 && typed !== "") setTyped("");

  return (
    <Screen>
      <TabHeading
        title="Library"
        aside={records.length > 0 ? countPhotos(matches.length) : undefined}
      />
      <LibraryGate skeleton={<GridSkeleton />}>
        <RepairNotice />
        {records.length > 0 && <SearchBox value={typed} onChange={setTyped} />}
        {matches.length > 0 ? (
          <PhotoGrid records={matches} query={query} />
        ) : records.length > 0 ? (
          <EmptyState
            icon="search-x"
            title="No matches"
            body="No title, note or MGRS reference contains that. Try fewer letters."
          />
        ) : (
          <EmptyState
            icon="images"
            title="No photos yet"
            body="Each photo you take is kept here, with where and when you took it."
            action={{ label: "Capture", onPress: () => router.navigate("/") }}
          />
        )}
      </LibraryGate>
    </Screen>
  );
}
