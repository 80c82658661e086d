import pytest

EARLIER_REVIEW = ["Dimethicone", "S", None]
LATER_REVIEW = ["Dimethicone", "SQ;I", "Safe when formulated to be non- irritating"]


def import_findings(sources, *rows):
    sources.write_cir(*rows)
    return sources.import_facts().cir_findings


@pytest.mark.parametrize("rows", [(EARLIER_REVIEW, LATER_REVIEW), (LATER_REVIEW, EARLIER_REVIEW)])
def test_review_with_conclusion_text_replaces_the_other(sources, rows):
    findings = import_findings(sources, *rows)

    assert [finding.codes for finding in findings] == [("SQ", "I")]


def test_formula_condition_is_found_despite_a_line_wrap(sources):
    (finding,) = import_findings(sources, LATER_REVIEW)

    assert finding.formula_conditions == ("non-irritating",)


def test_page_footer_is_removed_from_a_name(sources):
    (finding,) = import_findings(sources, ["Toluene Previous citations are", "S", None])

    assert finding.names == ("Toluene",)


def test_index_adds_the_inci_name(sources):
    sources.write_cir_index(["L-Ascorbic Acid", "Ascorbic Acid (Formerly Vitamin C)"])

    (finding,) = import_findings(sources, ["L-Ascorbic Acid", "S", None])

    assert finding.names == ("L-Ascorbic Acid", "Ascorbic Acid")
