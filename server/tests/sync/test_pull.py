import pytest

from pritchel.sync.schemas import PullResponse


def pull_all_pages(farrier):
    pages = [farrier.pull()]
    while pages[-1]["hasMore"]:
        pages.append(farrier.pull(pages[-1]["cursor"]))
    return pages


def create_clients(farrier, batch_count, batch_size, **fields):
    for _ in range(batch_count):
        farrier.push(*(farrier.build_create_op("client", **fields) for _ in range(batch_size)))


def count_records(page):
    return sum(len(records) for records in page["changes"].values())


def test_page_matches_the_published_schema(farrier, records):
    page = farrier.pull()

    assert PullResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_pull_returns_only_what_changed_after_the_cursor(farrier, records):
    cursor = farrier.pull()["cursor"]
    horse = farrier.update("horse", records.horse, name="Pip")

    page = farrier.pull(cursor)

    assert (page["changes"]["horses"], count_records(page)) == ([horse], 1)


def test_pull_with_no_changes_keeps_the_cursor(farrier, records):
    cursor = farrier.pull()["cursor"]

    page = farrier.pull(cursor)

    assert (count_records(page), page["cursor"], page["hasMore"], page["progress"]) == (0, cursor, False, 1)


def test_edit_made_before_the_last_pull_and_pushed_after_it_is_pulled(farrier, clock):
    op = farrier.build_create_op("client")
    clock.advance(hours=3)
    cursor = farrier.pull()["cursor"]
    farrier.push(op)

    assert [client["id"] for client in farrier.pull(cursor)["changes"]["clients"]] == [op["entityId"]]


def test_pages_are_cut_at_2000_records(farrier):
    create_clients(farrier, 5, 500)

    pages = pull_all_pages(farrier)

    assert [len(page["changes"]["clients"]) for page in pages] == [2000, 500]
    assert [round(page["progress"], 1) for page in pages] == [0.8, 1]


def test_pages_are_cut_by_size(farrier):
    create_clients(farrier, 2, 250, notes="x" * 10_000)

    pages = pull_all_pages(farrier)

    assert len(pages) == 2
    assert len({client["id"] for page in pages for client in page["changes"]["clients"]}) == 500


@pytest.mark.parametrize(("accept_encoding", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
def test_page_is_compressed_for_a_client_that_accepts_gzip(farrier, accept_encoding, expected_encoding):
    response = farrier.request("GET", "/sync/pull", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["hasMore"] is False


@pytest.mark.parametrize("since", ["", "yesterday", "-1.0.0", "1.1.0\n", "9" * 30 + ".1.0"])
def test_malformed_cursor_is_refused(farrier, since):
    assert farrier.request("GET", "/sync/pull", params={"since": since}).status_code == 422


def test_cursor_ahead_of_the_database_is_expired(farrier):
    assert farrier.request("GET", "/sync/pull", params={"since": "500.1.0"}).status_code == 410
