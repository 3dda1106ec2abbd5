export interface System {
  now(): number;
  newId(): string;
  openSettings(): Promise<void>;
  /** Reports true each time the app becomes active, and false when it enters the background. */
  onActiveChange(listener: (active: boolean) => void): () => void;
}
