from typing import Literal

from pydantic import FilePath

from pritchel.settings import EnvironmentSettings


class BillingSettings(EnvironmentSettings):
    app_id: str = "com.pritchel.app"
    product_id: str = "com.pritchel.app.subscription"
    app_store_root_certificate: FilePath | None = None
    """Apple Root CA - G3, in DER as Apple publishes it."""
    app_store_environments: frozenset[Literal["Production", "Sandbox"]] = frozenset({"Production"})
    play_service_account_key: FilePath | None = None
