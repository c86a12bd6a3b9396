import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera, nextShot } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { currentUser } from "../../stores/user";
import {
  callsTo,
  currentRoute,
  fake,
  fillIn,
  press,
  renderApp,
  setOffline,
  signInAs,
} from "../../testing/renderApp";

const barcode = ({ type = "DL", dob = "04171990", expiry = "04172031" } = {}) =>
  `@\n\x1e\rANSI 636035100001${type}00310070${type}DAQR40055271936\nDCSRUHL\nDACTOVA\nDADNONE\nDBB${dob}\nDBA${expiry}\r`;

const submitButton = () => screen.getByRole("button", { name: "Submit for approval" });
const onCamera = async (event, payload) => {
  const camera = await screen.findByTestId("camera", { includeHiddenElements: true });
  await act(async () => fireEvent(camera, event, payload));
};

async function openApproval(url = "/approval") {
  await signInAs();
  await renderApp(url);
}

/** The camera sees a barcode, and the photo that it takes shows `inPhoto`. */
async function showBarcode(result, inPhoto = result.raw ?? result.data) {
  if (inPhoto) fake.world.barcodes.set(nextShot(), inPhoto);
  await onCamera("barcodeScanned", result);
}

async function scanWithCamera(result, inPhoto) {
  await press("Scan your license");
  await onCamera("cameraReady");
  await press("Take photo of the front");
  await showBarcode(result, inPhoto);
}

async function choosePhotos(text) {
  if (text) fake.world.barcodes.set("back.heic", text);
  for (const side of ["front", "back"]) {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: `${side}.heic` }] });
    await press(`Choose photo of the ${side}`);
  }
}

test("a live scan is confirmed and approved, and starts the chosen car at its price", async () => {
  await openApproval("/approval?vehicleId=corolla");
  await scanWithCamera({ data: barcode() });
  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("TOVA RUHL");
  expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue("04/17/1990");
  await press("Submit for approval");
  expect(await screen.findByText("$500")).toBeOnTheScreen();
  expect(currentUser().approvalStatus).toBe("approved");
  expect(callsTo("uploadImage")).toHaveLength(2);
  await screen.findByText("$399/mo");
  await press("Start");
  await screen.findByText("Review & Sign");
  expect(fake.world.subscriptions).toMatchObject([{ vehicleId: "corolla", monthlyCents: 399_00 }]);
});

test("approved below the chosen car's price, the main button asks for more", async () => {
  await openApproval("/approval?vehicleId=ranger");
  await screen.findByText("No credit check. The usual limit is $500 a month.");
  expect(screen.getByRole("link", { name: "Privacy" })).toBeOnTheScreen();
  await scanWithCamera({ data: barcode() });
  await screen.findByLabelText("Full name");
  await press("Submit for approval");
  await press("Ask for a higher limit");
  await screen.findByDisplayValue(/2024 Ford Ranger/);
});

test("Android's shortened text is passed over for the raw barcode", async () => {
  await openApproval();
  await scanWithCamera({ data: "DL Ruhl  Tova", raw: barcode() });
  expect(await screen.findByLabelText("License number")).toHaveDisplayValue("R40055271936");
});

test("a live scan whose photo the server cannot read is retaken at once", async () => {
  await openApproval();
  await scanWithCamera({ data: barcode() }, null);
  expect(await screen.findByText("We couldn't read the barcode")).toBeOnTheScreen();
  expect(submitButton()).toBeDisabled();
  await press("Type the details instead");
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("TOVA RUHL");
  await press("Retake the back");
  await showBarcode({ data: barcode() });
  await waitFor(() => expect(submitButton()).toBeEnabled());
  await press("Submit for approval");
  expect(await screen.findByText("You're approved")).toBeOnTheScreen();
});

test("a busy reader is asked again, and the photo is not blamed", async () => {
  await openApproval();
  fake.refuseNext("readLicense", { status: 503, code: "reader_busy" });
  await choosePhotos(barcode());
  expect(await screen.findByText(/We're busy/)).toBeOnTheScreen();
  expect(screen.queryByText("Type the details instead")).toBeNull();
  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("TOVA RUHL");
});

test("a new photo drops the earlier card's fields, and keeps what was typed by hand", async () => {
  async function replaceBack(uri) {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
    await press("Choose photo of the back");
  }
  await openApproval();
  await choosePhotos(barcode());
  await screen.findByText("Check your details");
  await replaceBack("blurred.heic");
  await press("Type the details instead");
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("");
  await fillIn("Full name", "Noor Vale");
  await replaceBack("dark.heic");
  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Noor Vale");
});

test("the camera keeps scanning past another barcode, and has a torch", async () => {
  await openApproval();
  await scanWithCamera({ data: "10049273815" });
  expect(screen.getByText("That barcode is not a driver's license.")).toBeOnTheScreen();
  await press("Turn torch on");
  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
});

test("with the camera denied, it offers photos and Settings", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApproval();
  await press("Scan your license");
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: "front.heic" }] });
  await press("Choose from photos");
  expect(await screen.findByRole("button", { name: "Retake the front" })).toBeOnTheScreen();
});

test("a license is valid through its expiry day, by the market's calendar", async () => {
  await openApproval();
  await scanWithCamera({ data: barcode({ expiry: "02282027" }) });
  expect(await screen.findByText(/expired license/)).toBeOnTheScreen();
  expect(submitButton()).toBeDisabled();
  await press("Retake the back");
  await showBarcode({ data: barcode({ expiry: "03012027" }) });
  await waitFor(() => expect(submitButton()).toBeEnabled());
});

test("an ID card is named as such, and cannot be typed in", async () => {
  await openApproval();
  await choosePhotos(barcode({ type: "ID" }));
  expect(await screen.findByText("This is an ID card")).toBeOnTheScreen();
  expect(screen.queryByText("Type the details instead")).toBeNull();
  expect(submitButton()).toBeDisabled();
  await press("Scan another license");
  expect(screen.queryByRole("button", { name: /Retake/ })).toBeNull();
});

test("an unreadable photo is typed in, and the agent's decision appears by itself", async () => {
  await openApproval();
  await choosePhotos();
  await press("Type the details instead");
  await fillIn("Full name", "Tova Ruhl");
  await fillIn("License number", "R400-5527");
  await fillIn("State", "il");
  await fillIn("Date of birth", "17/4/1990");
  await fillIn("Expiry date", "1/1/2020");
  await press("Submit for approval");
  expect(await screen.findByText("Enter the date as MM/DD/YYYY.")).toBeOnTheScreen();
  expect(screen.getByText("This is an expired license.")).toBeOnTheScreen();
  await fillIn("Date of birth", "04171990");
  await fillIn("Expiry date", "4/17/2031");
  await press("Submit for approval");
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  const [scan] = fake.world.licenseScans;
  expect(scan).toMatchObject({ dob: "1990-04-17", expiry: "2031-04-17", issuingState: "IL" });

  fake.world.decideScan(scan, { decision: "approved", limitCents: 650_00 });
  expect(await screen.findByText("$650")).toBeOnTheScreen();
  expect(currentUser().approvedMonthlyLimitCents).toBe(650_00);
});

test("a decline gives its reason, and the user may scan again", async () => {
  await openApproval();
  await choosePhotos(barcode({ dob: "04172012" }));
  await screen.findByText("Check your details");
  await press("Submit for approval");
  expect(await screen.findByText(/at least 18/)).toBeOnTheScreen();
  await press("Scan again");
  expect(await screen.findByRole("button", { name: "Scan the front" })).toBeOnTheScreen();
});

async function declinedUser() {
  await openApproval();
  await choosePhotos(barcode({ dob: "04172012" }));
  await screen.findByText("Check your details");
  await press("Submit for approval");
  await screen.findByText("Declined");
  return () => fake.world.decideScan(fake.world.licenseScans[0], { decision: "approved" });
}

test("a decline gives way when an agent approves after all", async () => {
  (await declinedUser())();
  expect(await screen.findByText("You're approved")).toBeOnTheScreen();
});

test("so does the new scan that it led to, which cannot undo the approval", async () => {
  const approve = await declinedUser();
  await press("Scan again");
  await choosePhotos(barcode({ dob: "04172012" }));
  await screen.findByText("Check your details");
  approve();
  await press("Submit for approval");
  expect(await screen.findByText("You're approved")).toBeOnTheScreen();
  expect(fake.world.licenseScans).toHaveLength(1);
});

test("a license that runs out on screen stops reading as approved, in Profile too", async () => {
  await openApproval("/profile");
  await press(/^License/);
  await scanWithCamera({ data: barcode({ expiry: "03012027" }) });
  await press("Submit for approval");
  await screen.findByText("You're approved");
  fake.world.now = "2027-03-02T07:00:00.000Z";
  expect(await screen.findByText(/expired license on file/)).toBeOnTheScreen();
  await press("Back");
  expect(await screen.findByText("Expired")).toBeOnTheScreen();
});

test("an approved user is warned that a new scan replaces the approval", async () => {
  const warning = "A new scan replaces your approval";
  await openApproval();
  await scanWithCamera({ data: barcode() });
  expect(screen.queryByText(warning)).toBeNull();
  await press("Submit for approval");
  await screen.findByText("You're approved");
  await press("Scan a new license");
  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test("failed uploads lose neither the photos nor the details", async () => {
  await openApproval();
  await screen.findByText("Scan your driver's license");
  await setOffline(true);
  await choosePhotos(barcode());
  await screen.findByText("We couldn't check your photo");
  await setOffline(false);
  await press("Try again");
  await fillIn("Full name", "TOVA RUHL-OYE");
  fake.refuseNext("uploadImage", { status: 503, message: "Try again in a moment." });
  await press("Submit for approval");
  expect(await screen.findByText("Try again in a moment.")).toBeOnTheScreen();
  await press("Submit for approval");
  expect(await screen.findByText("TOVA RUHL-OYE")).toBeOnTheScreen();
  expect(fake.world.uploads).toHaveLength(2);
});

test("leaving with a photo taken asks first", async () => {
  await openApproval();
  await choosePhotos(barcode());
  await press("Back");
  await press("Stay");
  expect(currentRoute().name).toBe("Approval");
  await press("Back");
  await press("Leave");
  await waitFor(() => expect(currentRoute().name).not.toBe("Approval"));
});

test("nothing of the license is stored on the device", async () => {
  await openApproval();
  await scanWithCamera({ data: barcode() });
  await press("Submit for approval");
  const stored = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await screen.findByText("You're approved");
  await waitFor(async () => expect(await stored()).toContain("approved\\"));
  expect(await stored()).not.toMatch(/RUHL|R40055271936|1990-04-17/);
});

test("a license that has since expired asks for the new one", async () => {
  const user = await signInAs();
  fake.world.licenseScans.push(
    fake.world.decideScan({ userId: user.id, expiry: "2027-02-01" }, { decision: "approved" }),
  );
  await renderApp("/approval");
  expect(await screen.findByText(/expired license on file/)).toBeOnTheScreen();
});

test("samples are offered only in the demo", async () => {
  fake.world.settings.demo = false;
  await openApproval();
  await screen.findByText("Scan your driver's license");
  expect(screen.queryByText("Use a sample license")).toBeNull();
});
