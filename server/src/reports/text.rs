//! A report as plain text, for mail and for a terminal.

use itertools::Itertools;

use super::types::Report;

pub fn format_report(report: &Report) -> String {
    let mut lines = vec![
        format!("Report:   {}", report.id),
        format!("Date:     {}", report.created_at.format("%F %R UTC")),
        format!("Reason:   {}", report.reason),
        format!("Target:   {} {}", report.target, report.target_id),
        format!(
            "Owner:    @{} {}",
            report.reported_user_handle, report.reported_user_id
        ),
        format!(
            "Reporter: @{} {}",
            report.reporter_handle, report.reporter_id
        ),
        format!("Media:    {}", report.media_ids.len()),
        format!("Content:\n{}", quote_user_text(&report.excerpt)),
    ];
    if let Some(details) = &report.details {
        lines.push(format!("Details:\n{}", quote_user_text(details)));
    }
    lines.join("\n")
}

/// Prefixes each line, so that `text` cannot imitate a field of the report.
fn quote_user_text(text: &str) -> String {
    text.lines()
        .map(|line| format!("> {}", line.chars().map(escape_control).join("")))
        .join("\n")
}

/// Escapes a character that starts a terminal command, breaks a line or reorders text.
fn escape_control(character: char) -> String {
    let is_layout_control = matches!(character, '\u{2028}'..='\u{202e}' | '\u{2066}'..='\u{2069}');
    if character.is_control() || is_layout_control {
        character.escape_unicode().to_string()
    } else {
        character.to_string()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn quote_user_text_prefixes_each_line() {
        assert_eq!(quote_user_text("a\r\nReason: b"), "> a\n> Reason: b");
    }

    #[test]
    fn quote_user_text_escapes_control_characters() {
        assert_eq!(
            quote_user_text("\u{1b}[2J\r\u{9b}\u{202e}"),
            r"> \u{1b}[2J\u{d}\u{9b}\u{202e}"
        );
    }

    #[test]
    fn quote_user_text_keeps_printable_characters() {
        assert_eq!(quote_user_text("Zoë's <b>💪"), "> Zoë's <b>💪");
    }
}
