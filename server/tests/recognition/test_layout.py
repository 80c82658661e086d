import numpy as np

from dewcode.recognition.layout import arrange_blocks
from dewcode.recognition.lines import TextLine

LINE_HEIGHT = 20


def arrange_spans(spans):
    """Arrange fragments given as (row, left, right), and return the blocks in the same form."""
    fragments = [
        TextLine(np.linspace(left, right, 9), np.full(9, row * LINE_HEIGHT), LINE_HEIGHT)
        for row, left, right in spans
    ]
    return [
        [(line.ys[0] / LINE_HEIGHT, line.left, line.right) for line in block]
        for block in arrange_blocks(fragments)
    ]


def create_column(rows, left, right):
    return [(row, left, right) for row in rows]


def test_words_of_a_justified_line_are_joined():
    spans = [(1, 420, 500), (0, 0, 500), (1, 0, 80), (1, 200, 300)]

    assert arrange_spans(spans) == [[(0, 0, 500), (1, 0, 500)]]


def test_distant_fragments_of_one_row_stay_separate():
    assert arrange_spans([(0, 300, 400), (0, 0, 100)]) == [[(0, 0, 100)], [(0, 300, 400)]]


def test_lines_broken_by_a_patch_of_glare_are_joined():
    right_fragments = [(1, 300, 500), (2, 330, 500), (3, 280, 500)]
    spans = [(0, 0, 500), *create_column([1, 2, 3], 0, 200), *right_fragments]

    assert arrange_spans(spans) == [create_column(range(4), 0, 500)]


def test_columns_with_a_narrow_gutter_stay_separate():
    left_column = create_column(range(4), 0, 240)
    right_column = create_column(range(4), 260, 500)

    assert arrange_spans(right_column + left_column) == [left_column, right_column]


def test_columns_lie_between_their_heading_and_footer():
    heading, footer = [(0, 0, 500)], [(5, 0, 500)]
    left_column = create_column(range(1, 5), 0, 230)
    right_column = create_column(range(1, 5), 270, 500)

    blocks = arrange_spans(footer + right_column + left_column + heading)

    assert blocks == [heading, left_column, right_column, footer]


def test_paragraph_continues_around_an_inset():
    paragraph = [*create_column(range(4), 0, 380), (4, 0, 500)]
    inset = create_column(range(4), 410, 500)

    assert arrange_spans(inset + paragraph) == [paragraph, inset]


def test_all_paragraphs_of_a_column_precede_the_next_column():
    spans = [(0, 0, 200), (4, 0, 200), (0, 300, 500), (4, 300, 500)]

    assert arrange_spans(sorted(spans)) == [[span] for span in spans]
