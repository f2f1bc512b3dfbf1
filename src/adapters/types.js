/**
 * What the app needs from the phone. The entry point passes one implementation to `App`.
 * @typedef {object} Adapters
 * @property {BuildConfig} config
 * @property {{now: () => number}} clock Milliseconds since the epoch.
 * @property {import('axios').AxiosRequestConfig['adapter']} httpAdapter
 * @property {(databaseName: string) => KeyValueStorage} openStorage
 * @property {Keychain} keychain
 * @property {{getIdentity: () => Promise<{deviceId: string, deviceName: string}>}} device
 * @property {Network} network
 * @property {Camera} camera
 * @property {Files} files
 * @property {ShareSheet} shareSheet
 * @property {DocumentPicker} documentPicker
 * @property {import('react').ComponentType<PdfViewProps>} PdfView Fills its parent.
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker Open while it is mounted.
 */

/**
 * @typedef {object} BuildConfig
 * @property {string} defaultServerUrl Empty when the build names no server.
 * @property {boolean} isCleartextAllowed Whether an `http://` server address is accepted.
 * @property {string} appVersion
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany One transaction of at most
 *   999 entries, which is SQLite's limit up to Android 11.
 * @property {(keys: string[]) => Promise<void>} removeMany Not atomic above 999 keys.
 */

/**
 * @typedef {object} Keychain
 * @property {() => Promise<string | null>} getToken Null when absent or no longer decryptable.
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} deleteToken
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Reports the current
 *   state, then each change. Returns the function that unsubscribes.
 */

/**
 * Both functions resolve to the URI of a temporary, upright JPEG of at most 1,280 px without
 * metadata, and leave no original behind.
 * @typedef {object} Camera
 * @property {() => Promise<string | null>} capturePhoto Null when cancelled. Rejects with an error
 *   whose `code` is `empty_photo`, `camera_denied` or `camera_unavailable`.
 * @property {() => Promise<string | null>} recoverPhoto The photo that was taken while the system
 *   had terminated the app, or null.
 */

/**
 * Every `path` is relative to the documents directory. Writes create missing directories and
 * replace an existing file.
 * @typedef {object} Files
 * @property {(temporaryUri: string) => Promise<string>} computeChecksum SHA-256, lower-case hex.
 * @property {(temporaryUri: string, path: string) => Promise<void>} moveFile
 * @property {(path: string) => Promise<boolean>} hasFile
 * @property {(path: string) => Promise<Uint8Array>} readFile
 * @property {(path: string) => Promise<void>} deleteFile Resolves for a missing file too.
 * @property {(path: string) => Promise<{name: string, modifiedAt: number}[]>} listFiles Empty for a
 *   missing directory.
 * @property {(path: string) => Promise<string>} getFileUri A URI that `Image` can show.
 * @property {(path: string) => Promise<UploadPart>} createPhotoPart Rejects for a missing file.
 * @property {(fileName: string, content: Uint8Array | string) => Promise<string>} writeTemporaryFile
 *   Writes to the cache directory, a string as UTF-8, and resolves to a temporary URI.
 * @property {(fileName: string) => Promise<Uint8Array>} readFont A font that ships with the app,
 *   such as `Manrope-Bold.ttf`.
 */

/**
 * A value that `FormData.append` sends as a named file.
 * @typedef {{uri: string, name: string, type: string} | File} UploadPart
 */

/**
 * @typedef {object} ShareSheet
 * @property {(file: {uri: string, fileName: string, mimeType: string}) => Promise<boolean>} shareFile
 *   Takes a temporary URI. False when the user cancelled.
 */

/**
 * @typedef {object} DocumentPicker
 * @property {() => Promise<PickedFile | null>} pickSpreadsheet Null when cancelled.
 */

/** @typedef {{name: string, byteCount: number | null, uploadPart: UploadPart}} PickedFile */

/** @typedef {{uri: string, onError: (error: Error) => void}} PdfViewProps */

/**
 * @typedef {object} DatePickerProps
 * @property {string} day `YYYY-MM-DD`.
 * @property {'en' | 'el'} language
 * @property {{title: string, confirm: string, cancel: string}} labels
 * @property {(day: string) => void} onConfirm
 * @property {() => void} onCancel
 */

export {};
