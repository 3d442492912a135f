export async function deleteSharedBoard() {}
