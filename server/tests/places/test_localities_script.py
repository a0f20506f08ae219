import pytest
import typer

from scripts.build_localities_csv import build_localities_csv

AUSTRALIAN_ROW = "1\tSaint Ives\t\t\t-33.73\t151.16\tP\tPPLX\tAU\t\t02\t\t\t\t17000\n"
BRITISH_ROW = "2\tSt Ives\t\t\t50.21\t-5.49\tP\tPPL\tGB\t\tENG\t\t\t\t10000\n"


def test_script_writes_only_australian_rows(tmp_path):
    (tmp_path / "cities500.txt").write_text(AUSTRALIAN_ROW + BRITISH_ROW)

    build_localities_csv(tmp_path / "cities500.txt", tmp_path / "localities.csv")

    assert (tmp_path / "localities.csv").read_text().splitlines() == [
        "state,name,lat,lon,population,is_suburb",
        "NSW,St Ives,-33.73,151.16,17000,True",
    ]


def test_script_refuses_a_file_with_no_australian_rows(tmp_path):
    (tmp_path / "cities500.txt").write_text(BRITISH_ROW)

    with pytest.raises(typer.BadParameter, match="no Australian rows"):
        build_localities_csv(tmp_path / "cities500.txt", tmp_path / "localities.csv")
