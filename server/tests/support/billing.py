def verify_receipt(device, token, store="appStore"):
    return device.request("POST", "/billing/verify", json={"store": store, "token": token})


def get_plan(device):
    """Return the entitlement and its expiry, as a device pulls them."""
    [settings] = device.list_records("settings")
    return settings["entitlement"], settings["entitlementExpiresAt"]


def get_error(response):
    return response.status_code, response.json()["code"]
