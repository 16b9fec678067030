import { renderAsync, screen, userEvent } from "@testing-library/react-native";
import { Share } from "react-native";
import { MeetingPlacePicker } from "@/components/safety/MeetingPlacePicker";
import { SafetyChecklist } from "@/components/safety/SafetyChecklist";
import { ShareMeetingButton } from "@/components/safety/ShareMeetingButton";
import { AccountContext } from "@/hooks/auth/useAccount";
import { anAccount } from "../server/accounts";
import { aCampus } from "../server/campuses";
import { pressButton } from "../support/forms";

describe("the meeting place picker", () => {
  async function showPicker() {
    const onChange = jest.fn();
    await renderAsync(<MeetingPlacePicker campus={aCampus()} value="" onChange={onChange} />);
    return onChange;
  }

  async function typePlace(place) {
    await pressButton("Somewhere else");
    await userEvent.paste(screen.getByLabelText("Meeting place"), place);
  }

  test("gives a suggestion with its campus", async () => {
    const onChange = await showPicker();
    await pressButton("Campus library");
    expect(onChange).toHaveBeenLastCalledWith("Campus library, UNSW Kensington");
  });

  test("warns about a home before the request is sent", async () => {
    await showPicker();
    await typePlace("my place");
    expect(await screen.findByText(/sounds like someone's home/)).toBeOnTheScreen();
  });

  test("keeps a typed place while a suggestion is tried", async () => {
    const onChange = await showPicker();
    await typePlace("Town Hall steps");
    await pressButton("Main entrance");
    await pressButton("Somewhere else");
    expect(onChange).toHaveBeenLastCalledWith("Town Hall steps");
  });
});

describe("the checklist", () => {
  async function tickFirstThree(account) {
    const onChange = jest.fn();
    await renderAsync(
      <AccountContext value={account}>
        <SafetyChecklist confirmed={false} onChange={onChange} />
      </AccountContext>,
    );
    for (const box of screen.getAllByRole("checkbox").slice(0, 3)) await userEvent.press(box);
    return onChange;
  }

  test("is confirmed only by an adult's third tick", async () => {
    const onChange = await tickFirstThree(anAccount());
    expect(onChange.mock.calls.flat()).toEqual([false, false, true]);
  });

  test("is no longer confirmed once a line is unticked", async () => {
    const onChange = await tickFirstThree(anAccount());
    await userEvent.press(screen.getByRole("checkbox", { name: /busy public place/ }));
    expect(onChange).toHaveBeenLastCalledWith(false);
  });

  test("also needs an under-18 to say that a parent or guardian knows", async () => {
    const onChange = await tickFirstThree(anAccount({ under18: true }));
    await userEvent.press(screen.getByRole("checkbox", { name: /parent or guardian/ }));
    expect(onChange.mock.calls.flat()).toEqual([false, false, false, true]);
  });
});

test("sharing a meeting hands who, where and when to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const meeting = {
    personName: "Zoe K.",
    itemTitle: "Velvet mini",
    place: "The quad",
    when: "Fri 11 June",
  };
  await renderAsync(<ShareMeetingButton meeting={meeting} />);
  await pressButton("Share meeting details");
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("Who: Zoe K.\nWhere: The quad\nWhen: Fri 11 June"),
  });
});
