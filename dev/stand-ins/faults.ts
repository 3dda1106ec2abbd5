export const FAULTS = {
  camera: "Capture fails",
  render: "Drawing the stamp fails",
  write: "Writes fail",
  diskFull: "Disk is full",
};

export type Fault = keyof typeof FAULTS;
