export default async function routes() {}
