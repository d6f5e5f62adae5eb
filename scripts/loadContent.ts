import { connectProject } from './connectProject';
import { loadLaunchContent } from './content/loadLaunchContent';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { projectId, firestore } = connectProject();
  const createdCount = await loadLaunchContent(firestore);
  console.log(`Created ${createdCount} documents in ${projectId}.`);
});
