export const openLocalFile = async (uri: string) => (await fetch(uri)).blob();
