export async function startNewsFeedServer(_port: number): Promise<void> {}
