import type { DownloadedFile } from '@timesheet/core/api/route';

export interface PickedFile extends DownloadedFile {
  /** Where the device can read it again, to show or shrink a picture. */
  uri: string;
}

export interface Files {
  /** A download in the browser, the share sheet on a phone. */
  save: (file: DownloadedFile) => Promise<void>;
  /** Has a browser fetch a file by itself, straight to disk, however large it is. */
  saveFrom?: (path: string) => void;
  /** Asks for one file of the given media types. Null when the user cancels. */
  pick: (types: string[]) => Promise<PickedFile | null>;
}
