"""Marks a paragraph that continues below the edge of the photo."""

from cv2.typing import MatLike

from dewcode.recognition.layout import TextBlock
from dewcode.recognition.transcription import MIN_UNREADABLE_COUNT, UNREADABLE_CHARACTER

# How far the tail of a comma reaches below the centre line, in line heights.
COMMA_DEPTH = 0.5
# A last line under this share of the longest one ends its paragraph.
MIN_FULL_LINE_SHARE = 0.7


def mark_cut_end(text: str, block: TextBlock, photo_mask: MatLike) -> str:
    """Append an unreadable line to `text` if the edge cuts a full last line of `block`."""
    if not (text and _has_full_last_line(block) and _is_last_line_cut(block, photo_mask)):
        return text
    # A comma without its tail is read as a full stop, which would end a list.
    return f"{text.removesuffix('.')}\n{UNREADABLE_CHARACTER * MIN_UNREADABLE_COUNT}"


def _has_full_last_line(block: TextBlock) -> bool:
    widths = [line.right - line.left for line in block]
    return widths[-1] >= MIN_FULL_LINE_SHARE * max(widths)


def _is_last_line_cut(block: TextBlock, photo_mask: MatLike) -> bool:
    line = block[-1]
    row = round(line.ys[-1] + COMMA_DEPTH * line.height)
    return not photo_mask[row:, int(line.right)].any()
