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
import { UnsavedDraftNotice } from "./UnsavedDraftNotice";

export function LibraryScreen(): ReactNode {
  const records = useArchiveState((state) => state.records);
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText);
  const matches = useMemo(() => search(records, query), [records, query]);
  // An empty library hides the search box, so a leftover `searchText` would filter out new photos.
  if (records.length === 0 && searchText !== "") setSearchText("");

  return (
    <Screen>
      <TabHeading
        title="Library"
        aside={records.length > 0 ? formatMatchCount(matches.length, records.length) : undefined}
      />
      <LibraryGate skeleton={<GridSkeleton />}>
        <RepairNotice />
        <UnsavedDraftNotice />
        {records.length > 0 && <SearchBox value={searchText} onChange={setSearchText} />}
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

function formatMatchCount(matchCount: number, totalCount: number): string {
  if (matchCount === totalCount) return countPhotos(totalCount);
  return `${matchCount.toLocaleString("en-US")} of ${countPhotos(totalCount)}`;
}
