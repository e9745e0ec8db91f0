export function TestActionsSheet(_props: { testId: string; onClose(): void }): null {
  return null;
}
