import type { ComponentProps, ReactNode } from "react";
import { useStore } from "zustand";

import type { PermissionName, PermissionStatus } from "@/device/permissions";

import { fetchAsset } from "../fetch-asset";
import { PHOTOS } from "../photos";
import type { Controls } from "../stand-ins";
import { FAULTS } from "../stand-ins/faults";
import { PLACES } from "./places";

const ANSWERS: PermissionStatus[] = ["undetermined", "granted", "denied"];
const PERMISSIONS: Record<PermissionName, PermissionStatus[]> = {
  camera: ANSWERS,
  location: [...ANSWERS, "approximate"],
  photos: ANSWERS,
};

const keysOf = <K extends string>(record: Record<K, unknown>): K[] => Object.keys(record) as K[];

export function Panel({ controls }: { controls: Controls }): ReactNode {
  const statuses = useStore(controls.permissions);
  return (
    <aside className="panel" aria-label="Stand-ins">
      <h2>Stand-ins</h2>
      <p>The app runs as on a phone. These controls play the phone.</p>
      <fieldset>
        <legend>Satellites</legend>
        <Select
          label="Place"
          options={keysOf(PLACES)}
          onPick={(name) => controls.setFix(PLACES[name] ?? null)}
        />
        <Tick label="Services switched off" onTick={(off) => controls.setLocationEnabled(!off)} />
      </fieldset>
      <fieldset>
        <legend>In front of the lens</legend>
        <Select
          label="Scene"
          options={keysOf(PHOTOS)}
          onPick={(name) => void fetchAsset(PHOTOS[name]).then(controls.setPhoto)}
        />
        <label>
          Your JPEG
          <input
            type="file"
            accept="image/jpeg"
            onChange={({ target }) => target.files?.[0] && controls.setPhoto(target.files[0])}
          />
        </label>
      </fieldset>
      <fieldset>
        <legend>Access</legend>
        {keysOf(PERMISSIONS).map((name) => (
          <Select
            key={name}
            label={`To ${name}`}
            options={PERMISSIONS[name]}
            value={statuses[name]}
            onPick={(status) => controls.setPermission(name, status)}
          />
        ))}
      </fieldset>
      <fieldset>
        <legend>Faults</legend>
        {keysOf(FAULTS).map((name) => (
          <Tick key={name} label={FAULTS[name]} onTick={(on) => controls.setFault(name, on)} />
        ))}
      </fieldset>
      <fieldset>
        <legend>Stored files</legend>
        <button onClick={() => location.assign("/library?samples")}>Add the samples</button>
        <button
          onClick={() =>
            confirm("Erase everything stored in this browser?") && void controls.reset()
          }
        >
          Reset to a fresh install
        </button>
      </fieldset>
    </aside>
  );
}

interface SelectProps<T> extends Pick<ComponentProps<"select">, "value"> {
  label: string;
  options: T[];
  onPick(option: T): void;
}

function Select<T extends string>({ label, options, value, onPick }: SelectProps<T>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onPick(target.value as T)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function Tick({ label, onTick }: { label: string; onTick(checked: boolean): void }): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" onChange={({ target }) => onTick(target.checked)} />
    </label>
  );
}
