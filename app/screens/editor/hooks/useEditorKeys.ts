import type { EditorSession } from '../editorContext';

/** Shortcuts exist only on the web. */
export function useEditorKeys(_session: EditorSession, _onSave: () => void): void {}
