export function SharedListScreen(_props: { route: { params: { listId: string } } }): null {
  return null;
}
