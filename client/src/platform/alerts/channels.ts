import type * as Expo from "expo-notifications";

/** Android fixes a channel's sound and vibration when it is made, so a change to either needs a new id. */
const CHANNELS = {
  reminders: { id: "reminders-2", name: "Reminders", description: "Medications, treatments and appointments" },
  alarms: { id: "reminder-alarms", name: "Reminders that ring when silent", description: "They use the alarm volume" },
  consultations: {
    id: "consultations-2",
    name: "Consultation alerts",
    description: "A request, or a vet who is ready",
  },
};

/** Earlier ids, which would otherwise stay in the phone's settings under the same names. */
const RETIRED_IDS = ["reminders", "consultations"];

export type ChannelName = keyof typeof CHANNELS;

/** Makes the channel if it is missing, and returns its id. */
export async function openChannel(expo: typeof Expo, channel: ChannelName): Promise<string> {
  const { id, name, description } = CHANNELS[channel];
  await expo.setNotificationChannelAsync(id, {
    name,
    description,
    importance: expo.AndroidImportance.HIGH,
    enableVibrate: true,
    ...(channel === "alarms" ? { audioAttributes: { usage: expo.AndroidAudioUsage.ALARM } } : {}),
  });
  return id;
}

export async function deleteRetiredChannels(expo: typeof Expo): Promise<void> {
  for (const id of RETIRED_IDS) await expo.deleteNotificationChannelAsync(id);
}

/** False if the user has turned one off, or made it silent. One that has not been needed yet counts as on. */
export async function areChannelsOn(expo: typeof Expo, names: ChannelName[]): Promise<boolean> {
  const channels = await Promise.all(names.map((name) => expo.getNotificationChannelAsync(CHANNELS[name].id)));
  return channels.every((channel) => !channel || channel.importance >= expo.AndroidImportance.DEFAULT);
}
